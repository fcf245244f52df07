import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmContext } from '../../context/ConfirmContext';
import Dialog from './Dialog';

export default function ConfirmProvider({ children }) {
  const [confirmation, setConfirmation] = useState(null);
  const confirmAction = useCallback(
    (dialogProps) => new Promise((resolve) => setConfirmation({ dialogProps, resolve })),
    [],
  );

  // A dialog that a newer one replaces, such as a celebration, counts as canceled.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  function handleAnswer(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <View aria-hidden={confirmation !== null} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {confirmation && <Dialog {...confirmation.dialogProps} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
