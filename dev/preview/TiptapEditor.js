const TiptapEditor = () => null;

export default TiptapEditor;
