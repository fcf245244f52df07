import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmContext } from '../../context/ConfirmContext';
import Dialog from './Dialog';

export default function ConfirmProvider({ children }) {
  const [confirmation, setConfirmation] = useState(null);
  const confirmAction = useCallback(
    (dialogProps) => new Promise((resolve) => setConfirmation({ dialogProps, resolve })),
    [],
  );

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
