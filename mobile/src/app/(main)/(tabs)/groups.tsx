export default function GroupsScreen(): null {
  return null;
}
