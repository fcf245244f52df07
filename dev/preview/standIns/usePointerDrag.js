import { useState } from 'react';

const MAX_CLICK_DISTANCE_PX = 5;
const NO_OFFSET = { x: 0, y: 0 };

/** Returns the pixel `offset` of the drag in progress, and the DOM `handlers` that track it. */
export function usePointerDrag({ onClick, onDragEnd }) {
  const [start, setStart] = useState(null);
  const [offset, setOffset] = useState(NO_OFFSET);
  const getOffset = (event) => ({ x: event.clientX - start.x, y: event.clientY - start.y });

  const handlers = {
    onPointerDown(event) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setStart({ x: event.clientX, y: event.clientY });
    },
    onPointerMove(event) {
      if (start) {
        setOffset(getOffset(event));
      }
    },
    onPointerUp(event) {
      if (!start) {
        return;
      }
      const finalOffset = getOffset(event);
      setStart(null);
      setOffset(NO_OFFSET);
      if (Math.hypot(finalOffset.x, finalOffset.y) > MAX_CLICK_DISTANCE_PX) {
        onDragEnd(finalOffset);
      } else {
        const bounds = event.currentTarget.getBoundingClientRect();
        onClick({ x: event.clientX - bounds.left, y: event.clientY - bounds.top });
      }
    },
  };

  return { offset, handlers };
}
