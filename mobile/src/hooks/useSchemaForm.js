import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';

/** An id made once per form, so that saving twice can't make two records. */
export const useFormId = (existing) => useState(() => existing ?? newId())[0];

/** A form checked by the same schema as the server's. */
export const useSchemaForm = (schema, defaultValues) =>
    useForm({ resolver: zodResolver(schema), defaultValues });
