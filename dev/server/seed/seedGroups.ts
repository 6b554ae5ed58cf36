export async function seedGroups(): Promise<void> {}
