export function useTodayCount(): number {
  return 0;
}
