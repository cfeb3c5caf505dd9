import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Circle} from 'react-native-svg';

import {colors} from '../../../constants/theme';
import {CourtCanvas} from './CourtCanvas';
import {CORNER_COUNT, findNearestPoint, layOutFrame, projectPoint} from './courtPoints';

const HEIGHT_RATIO = 0.6;

/** The whole frame. A drag anywhere moves the nearest point, so the finger need not cover it. */
export function CourtOverview({frame, points, selectedIndex, onSelect, onMove}) {
  const {width} = useWindowDimensions();
  const viewport = {width, height: width * HEIGHT_RATIO};
  // The picture zooms out to keep every point in view, but not under a moving finger.
  const [dragRectangle, setDragRectangle] = useState(null);
  const rectangle = dragRectangle ?? layOutFrame(frame, points, viewport);

  function startDrag(position) {
    setDragRectangle(rectangle);
    onSelect(findNearestPoint(points, rectangle, position));
  }

  return (
    <CourtCanvas
      frame={frame}
      points={points}
      viewport={viewport}
      rectangle={rectangle}
      label="The court’s corners and net"
      onDragStart={startDrag}
      onDrag={onMove}
      onDragEnd={() => setDragRectangle(null)}>
      {points.map((point, index) => {
        const {x, y} = projectPoint(point, rectangle);
        const isSelected = index === selectedIndex;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isSelected ? 12 : 7}
            fill={index < CORNER_COUNT ? colors.accentFill : colors.warning}
            fillOpacity={isSelected ? 0.6 : 1}
            stroke={colors.textPrimary}
            strokeWidth={isSelected ? 3 : 1.5}
          />
        );
      })}
    </CourtCanvas>
  );
}
