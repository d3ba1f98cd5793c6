import { getPrepDates } from './prep';
import { getDate } from '../../../test/engine/histories';

describe('getPrepDates', () => {
  const nights = [{ date: getDate(0), drops: 4 }];

  it('exfoliates two days and shaves one day before the last application', () => {
    const dates = getPrepDates({ eventDate: getDate(10), nights });
    expect(dates).toEqual({ exfoliateDate: getDate(6), shaveDate: getDate(7) });
  });

  it('gives no date before the first night of the shortest plan', () => {
    const dates = getPrepDates({ eventDate: getDate(3), nights });
    expect(dates).toEqual({ exfoliateDate: getDate(0), shaveDate: getDate(0) });
  });
});
