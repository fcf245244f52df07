import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

/** Calls `onAction` with each Redux action that `matcher` accepts. */
export function useActionListener(matcher, onAction) {
  const dispatch = useDispatch();
  const handleAction = useEffectEvent(onAction);

  useEffect(
    () => dispatch(addListener({ matcher, effect: (action) => handleAction(action) })),
    [dispatch, matcher],
  );
}
