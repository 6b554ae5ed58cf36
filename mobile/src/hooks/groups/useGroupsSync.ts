export function useGroupsSync(): void {}
