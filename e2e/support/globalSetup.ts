import { buildDevServer, exportBundles } from '../../scripts/commands';
import { WEB_DIRECTORY } from './testServer';

/** Builds the development server and the production web app. E2E_SKIP_BUILD reuses the last run's builds. */
export default function buildProduct(): void {
  if (process.env.E2E_SKIP_BUILD) return;
  buildDevServer();
  exportBundles(['--platform', 'web', '--output-dir', WEB_DIRECTORY]);
}
