import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { TAGS_BY_TOPIC } from './topicTags';

test('maps every topic of the contract', () => {
  const contract = parse(readFileSync('server/api/openapi.yaml', 'utf8'));

  expect(Object.keys(TAGS_BY_TOPIC)).toEqual(contract.components.schemas.LiveTopic.enum);
});
