/** The development server runs on the same host as Metro; `npm run dev` sets its port. */
export function getServerUrl(metroHostname: string): string {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;
}
