export default function AngelScreen(): null {
  return null;
}
