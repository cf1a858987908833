import fc from 'fast-check';
import { addDays } from './calendarDate';
import { buildTrajectory } from './netWorth';

const dateArbitrary = fc
  .nat(90)
  .map(dayCount => addDays('2028-01-01', dayCount));

function createRowsArbitrary(amountField) {
  return fc
    .uniqueArray(
      fc.record({ date: dateArbitrary, [amountField]: fc.integer() }),
      { selector: row => row.date, maxLength: 30 },
    )
    .map(rows =>
      rows.sort((first, second) => first.date.localeCompare(second.date)),
    );
}

test('a snapshot overrides the estimate and the cash flow of its own day', () => {
  expect(
    buildTrajectory(
      [
        { date: '2027-03-01', netWorthMinor: 800_000 },
        { date: '2027-03-03', netWorthMinor: 900_000 },
      ],
      [
        { date: '2027-03-02', cashFlowMinor: 300_000 },
        { date: '2027-03-03', cashFlowMinor: -50_000 },
      ],
      '2027-03-04',
    ),
  ).toEqual([
    { date: '2027-03-01', netWorthMinor: 800_000, pointType: 'snapshot' },
    { date: '2027-03-02', netWorthMinor: 1_100_000, pointType: 'estimate' },
    { date: '2027-03-03', netWorthMinor: 900_000, pointType: 'snapshot' },
    { date: '2027-03-04', netWorthMinor: 900_000, pointType: 'estimate' },
  ]);
});

test('each point is the latest snapshot plus the cash flow since', () => {
  fc.assert(
    fc.property(
      createRowsArbitrary('netWorthMinor'),
      createRowsArbitrary('cashFlowMinor'),
      dateArbitrary,
      (snapshots, cashFlows, endDate) => {
        const expected = [];
        for (
          let date = '2028-01-01';
          date <= endDate;
          date = addDays(date, 1)
        ) {
          const snapshot = snapshots.findLast(row => row.date <= date);
          if (snapshot) {
            const netWorthMinor = cashFlows
              .filter(row => row.date > snapshot.date && row.date <= date)
              .reduce(
                (total, row) => total + row.cashFlowMinor,
                snapshot.netWorthMinor,
              );
            expected.push({
              date,
              netWorthMinor,
              pointType: snapshot.date === date ? 'snapshot' : 'estimate',
            });
          }
        }

        expect(buildTrajectory(snapshots, cashFlows, endDate)).toEqual(
          expected,
        );
      },
    ),
  );
});

test('cash flow without a snapshot gives no points', () => {
  expect(
    buildTrajectory(
      [],
      [{ date: '2027-03-01', cashFlowMinor: 500 }],
      '2027-03-10',
    ),
  ).toEqual([]);
});
