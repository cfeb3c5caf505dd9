import {useRef} from 'react';
import {View} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {ChoiceRow} from './ChoiceRow';
import {ListRow} from './ListRow';

/**
 * A sheet of `options` (`{value, label, description?, icon?, leading?, isDestructive?}`): radio
 * buttons when `value` is defined, otherwise a menu. `onSelect` runs after the sheet has left the
 * screen, so it may present another sheet or a system picker.
 */
export function OptionSheet({isVisible, title, options, value, onSelect, onClose, children}) {
  const selectedOption = useRef(null);
  const isMenu = value === undefined;

  function selectOption(option) {
    selectedOption.current = option;
    onClose();
  }

  function reportSelection() {
    const option = selectedOption.current;
    selectedOption.current = null;
    if (option) {
      onSelect(option.value);
    }
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} onHidden={reportSelection}>
      <View role={isMenu ? undefined : 'radiogroup'}>
        {options.map(option => {
          const rowProps = {
            icon: option.icon,
            leading: option.leading,
            title: option.label,
            subtitle: option.description,
            onPress: () => selectOption(option),
          };
          return isMenu ? (
            <ListRow key={option.value} isDestructive={option.isDestructive} {...rowProps} />
          ) : (
            <ChoiceRow
              key={String(option.value)}
              isSelected={option.value === value}
              {...rowProps}
            />
          );
        })}
      </View>
      {children}
    </BottomSheet>
  );
}
