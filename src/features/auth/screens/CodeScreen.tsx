export default function CodeScreen() { return null; }
