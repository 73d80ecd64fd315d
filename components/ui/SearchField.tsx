import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextInput } from "./TextInput"

type Props = { label: string; clearLabel: string; value: string; onChange: (value: string) => void }

export function SearchField({ label, clearLabel, value, onChange }: Props): ReactNode {
  return (
    <View className="grow basis-30 flex-row items-center gap-2 rounded-control bg-muted pl-3">
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        className="min-h-11 min-w-0 flex-1 text-[17px]"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
      />
      {value !== "" && (
        <IconButton icon={X} label={clearLabel} size={18} onPress={() => onChange("")} />
      )}
    </View>
  )
}
