import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by the same schema as the server's. */
export const useSchemaForm = (schema, defaultValues) =>
    useForm({ resolver: zodResolver(schema), defaultValues });
