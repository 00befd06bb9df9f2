import { createPlaywrightConfig } from './support/createPlaywrightConfig';

export default createPlaywrightConfig('e2e');
