/** Fetches one of the app's own JSON files. Not import(): browsers remember a failed import, so Retry could never succeed. */
export async function fetchAsset<T>(url: string): Promise<T> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url}: ${response.status}`);
  return response.json();
}
