export async function fetchRoute(route: string): Promise<Response> {
  const response = await fetch(route)
  if (!response.ok) {
    throw new Error(`GET ${route} returned HTTP status ${response.status}`)
  }
  return response
}
