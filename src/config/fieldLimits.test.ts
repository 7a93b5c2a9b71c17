/** @jest-environment node */
import {readFileSync} from 'node:fs';
import {parse} from 'yaml';

import {DECIMAL_LIMITS, TEXT_LIMITS} from './fieldLimits';

const {schemas} = parse(
  readFileSync('server/api/openapi.yaml', 'utf8'),
).components;

test.each(Object.entries(TEXT_LIMITS))(
  'the length limit of %s equals the API contract',
  (name, limit) => {
    const {minLength = 0, maxLength} = schemas[name];

    expect(limit).toEqual({min: minLength, max: maxLength});
  },
);

test.each(Object.entries(DECIMAL_LIMITS))(
  'the digit limit of %s equals the API contract',
  (name, {integerDigits, fractionDigits}) => {
    expect(schemas[name].pattern).toBe(
      `^\\d{1,${integerDigits}}(\\.\\d{1,${fractionDigits}})?$`,
    );
  },
);
