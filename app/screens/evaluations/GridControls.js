import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { OptionPicker } from '../../components/OptionPicker';
import { SearchField } from '../../components/SearchField';
import { LAYOUT } from '../../constants/theme';
import { convertLabelsToOptions } from '../../utils/options';
import { SORT_LABELS } from './useVisibleMembers';

export function GridControls({ search, view, changeView }) {
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  return (
    <>
      <SearchField search={search} placeholder="Name or roll" />
      <View style={LAYOUT.wrap}>
        <Chip
          label={`Sort: ${SORT_LABELS[view.sortKey]}`}
          icon="swap-vertical"
          onPress={() => setIsChoosingSort(true)}
        />
        <Chip
          label="Not entered"
          isSelected={view.showsOnlyBlank}
          onPress={() => changeView({ showsOnlyBlank: !view.showsOnlyBlank })}
        />
      </View>
      {isChoosingSort && (
        <OptionPicker
          title="Sort by"
          options={convertLabelsToOptions(SORT_LABELS)}
          selectedValues={[view.sortKey]}
          onPressOption={(sortKey) => changeView({ sortKey })}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </>
  );
}
