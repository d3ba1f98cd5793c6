import { useState, type ReactElement } from 'react';

import type { HistoryDay } from './historyDays';
import { LevelChart } from '../../components/LevelChart';
import { Text } from '../../components/ui';
import type { LocalDate } from '../../engine';
import { formatDate, formatLevel } from '../../format';

export function MonthChart({ days }: { days: readonly HistoryDay[] }): ReactElement {
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const points = days.flatMap(({ date, level }) => (level === null ? [] : [{ date, level }]));
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    return <Text tone="secondaryText">A curve appears after two days of tracking.</Text>;
  }

  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? lastPoint;
  const levelText = formatLevel(selectedPoint.level);
  return (
    <LevelChart
      summary={`Your colour in ${formatDate(firstPoint.date, 'month')}, from ${formatLevel(firstPoint.level)} to ${formatLevel(lastPoint.level)}`}
      levels={points.map(({ level }) => level)}
      axisLabels={[firstPoint, lastPoint].map((point) => ({
        index: points.indexOf(point),
        text: formatDate(point.date, 'shortDayMonth'),
      }))}
      selection={{
        index: points.indexOf(selectedPoint),
        text: `${formatDate(selectedPoint.date, 'shortFull')} · ${levelText}`,
        spokenText: `${formatDate(selectedPoint.date)}, colour ${levelText}`,
      }}
      onSelect={(index) => setSelectedDate(points[index]?.date)}
    />
  );
}
