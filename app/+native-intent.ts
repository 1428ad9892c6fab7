/**
 * Turns a `fanlijing://` link into a path. Given the whole link, the router would decode its query
 * twice, and `x%2B1` would arrive as `x 1`.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^fanlijing:\/*/i, '/');
}
