export async function seedAngel(): Promise<void> {}
