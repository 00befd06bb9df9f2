import { readLatestCode } from '../../dev/server/readLatestCode';
import { API_CONTRACT } from '../contract/apiContract';
import { test } from './support/fixtures';

for (const [title, checkContract] of Object.entries(API_CONTRACT)) {
  test(`server: ${title}`, ({ baseURL, inboxUrl }) =>
    checkContract({
      baseUrl: `${baseURL}/api`,
      fetch,
      readCode: email => readLatestCode(inboxUrl, email),
    }));
}
