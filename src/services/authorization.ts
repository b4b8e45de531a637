/** The axios options that send `token` as a bearer header. */
export function authorize(token: string): { headers: Record<string, string> } {
  return { headers: { Authorization: `Bearer ${token}` } };
}
