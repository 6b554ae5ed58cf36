export async function seedGrow(): Promise<void> {}
