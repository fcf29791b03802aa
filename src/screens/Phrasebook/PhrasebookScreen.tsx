import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Waiting } from '@/components/common/EmptyState';
import { Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { List } from '@/components/common/List';
import { Picture } from '@/components/common/Picture';
import { Group } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { Tappable } from '@/components/common/Tappable';
import { ToolRow } from '@/components/common/ToolRow';
import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { readCategories } from '@/services/database/content';
import type { Databases } from '@/services/database/databases';
import { useStored } from '@/stores/useStored';
import type { Category } from '@/types/content';

const loadCategories = ({ content }: Databases): Promise<Category[]> => readCategories(content);

function CategoryTile({ id, name, iconAsset }: Category): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="category"
      onPress={() => navigation.navigate('Category', { categoryId: id, name })}
      style={[layout.card, layout.center, styles.tile]}
    >
      <Picture svg={iconAsset} size={48} />
      <Label size={14} weight="bold" centered>
        {name}
      </Label>
    </Tappable>
  );
}

export function PhrasebookScreen(): ReactElement {
  const { value: categories, ...status } = useStored(loadCategories);
  const tools = (
    <Group>
      <ToolRow tool="sentenceSearch" />
      <ToolRow tool="sentenceReview" />
      <ToolRow tool="listeningLab" />
    </Group>
  );
  return (
    <Screen tab ownScroll title={strings.tabs.Phrasebook}>
      {categories ? (
        <List
          tab
          data={categories}
          numColumns={2}
          initialNumToRender={4}
          windowSize={7}
          columnWrapperStyle={layout.stack}
          ListHeaderComponent={tools}
          renderItem={({ item }) => <CategoryTile {...item} />}
        />
      ) : (
        <Waiting {...status} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.xs, paddingHorizontal: space.xs },
});
