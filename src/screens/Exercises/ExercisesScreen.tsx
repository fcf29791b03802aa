import type { ReactElement } from 'react';

import { Group } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { ToolRow } from '@/components/common/ToolRow';
import { strings } from '@/constants/strings';

export function ExercisesScreen(): ReactElement {
  return (
    <Screen title={strings.exercises}>
      <Group>
        <ToolRow tool="typing" />
        <ToolRow tool="dictation" />
        <ToolRow tool="listening" />
        <ToolRow tool="production" />
      </Group>
      <Group title={strings.premium.name}>
        <ToolRow tool="weakSpot" />
        <ToolRow tool="speedTest" />
        <ToolRow tool="matching" />
      </Group>
    </Screen>
  );
}
