import ChoiceCard from "./ChoiceCard";
import Sheet from "./Sheet";

/** Lists `options` (`{value, label, description?}`) and closes on the first choice. */
export default function SelectSheet({ options, value, onChange, onClose, ...props }) {
  function selectValue(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet onClose={onClose} {...props}>
      {options.map((option) => (
        <ChoiceCard
          key={String(option.value)}
          title={option.label}
          lines={[option.description]}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
