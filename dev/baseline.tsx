import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Pressable, Text, TextInput, View } from 'react-native';

import { createCaret } from '../src/utils/textEdit';
import { opacities, typography } from '../src/utils/theme';
import { UNIT_IDS } from '../src/utils/units';
import { emulatePhoneField } from './emulatePhoneField';

/**
 * The benchmark's lower bound for a key press: one Pressable that updates nine Text rows.
 * With `hasField` it also updates a focused, controlled TextInput.
 */
function Baseline({ hasField }: { hasField: boolean }) {
  const [pressCount, setPressCount] = useState(0);
  const text = String(pressCount);
  return (
    <View>
      {hasField && (
        <TextInput
          autoFocus
          value={text}
          selection={createCaret(text.length)}
          style={typography.value}
        />
      )}
      {UNIT_IDS.map((unitId, index) => (
        <Text key={unitId} testID={`result-value-${unitId}`} style={typography.value}>
          {pressCount * 1237 + index}
        </Text>
      ))}
      <Pressable
        role="button"
        onPress={() => setPressCount(pressCount + 1)}
        style={({ pressed }) => pressed && { opacity: opacities.pressed }}
      >
        <Text style={typography.key}>Key</Text>
      </Pressable>
    </View>
  );
}

emulatePhoneField();

createRoot(document.querySelector('#root') as HTMLElement).render(
  <Baseline hasField={location.search === '?field'} />,
);
