import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Pressable, Text, View } from 'react-native';

import { opacities, typography } from '../src/utils/theme';
import { UNIT_IDS } from '../src/utils/units';

/** The benchmark's lower bound for a key press: one Pressable that updates nine Text rows. */
function Baseline() {
  const [pressCount, setPressCount] = useState(0);
  return (
    <View>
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

createRoot(document.querySelector('#root') as HTMLElement).render(<Baseline />);
