import * as fc from 'fast-check';

import {getSkipTargetMs} from '../../../components/Video/rallyPosition';

const ralliesArbitrary = fc
  .array(fc.record({gapMs: fc.nat(8000), lengthMs: fc.integer({min: 1, max: 8000})}))
  .map(spans => {
    let endMs = 0;
    return spans.map(({gapMs, lengthMs}) => {
      const startMs = endMs + gapMs;
      endMs = startMs + lengthMs;
      return {startMs, endMs};
    });
  });

function checkEveryJump(assertJump) {
  const property = fc.property(ralliesArbitrary, fc.nat(60000), (rallies, positionMs) => {
    const targetMs = getSkipTargetMs(rallies, positionMs);
    fc.pre(targetMs !== null);
    assertJump({rallies, positionMs, targetMs});
  });
  fc.assert(property, {seed: 1, numRuns: 300});
}

test('skip downtime never seeks backward', () => {
  checkEveryJump(({positionMs, targetMs}) => expect(targetMs).toBeGreaterThan(positionMs));
});

test('skip downtime never passes over play', () => {
  checkEveryJump(({rallies, positionMs, targetMs}) =>
    expect(rallies.filter(rally => rally.startMs < targetMs && rally.endMs > positionMs)).toEqual(
      [],
    ),
  );
});
