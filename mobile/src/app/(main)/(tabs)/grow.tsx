export default function GrowScreen(): null {
  return null;
}
