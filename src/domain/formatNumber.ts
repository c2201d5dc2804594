/** 123456 gives "123,456", as on an American odometer in either language. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
