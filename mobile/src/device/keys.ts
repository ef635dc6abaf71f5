/** Handlers by the key's name, such as `ArrowLeft`. A phone has no keys. */
export function useKeys(_handlers: Record<string, () => void>): void {}
