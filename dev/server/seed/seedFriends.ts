export async function seedFriends(): Promise<void> {}
