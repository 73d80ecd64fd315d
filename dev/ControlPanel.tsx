import { type ReactNode, useState } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { initialWindowMetrics } from "react-native-safe-area-context"

import { Section } from "@/components/ui/Section"
import { Text } from "@/components/ui/Text"

import type { DevControls } from "./devControls"
import { GEOCODER_MODES } from "./fakeGeocoder"
import { DEFAULT_POSITION, LOCATION_MODES } from "./fakeLocation"
import { STORAGE_MODES } from "./faultyStorage"
import { SAMPLE_DATA } from "./sampleData"

const POSITIONS = [
  { ...DEFAULT_POSITION, name: "Start" },
  ...SAMPLE_DATA.places,
  { ...DEFAULT_POSITION, name: "Far away", latitude: 47.973 },
  { ...DEFAULT_POSITION, name: "Approximate", latitude: 47.9997, accuracyM: 350 },
]

const PERMISSIONS = ["granted", "approximate", "denied", "undetermined"] as const

type ButtonProps = { label: string; isSelected?: boolean; onPress: () => void }

function PanelButton({ label, isSelected, onPress }: ButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`min-h-11 justify-center rounded-control px-3 active:opacity-50 ${isSelected ? "bg-teal" : "bg-muted"}`}
      onPress={onPress}
    >
      <Text variant="control" className={isSelected ? "text-white" : ""}>
        {label}
      </Text>
    </Pressable>
  )
}

type Group = { title: string; options: { label: string; apply: () => void }[] }

function createGroups(controls: DevControls): Group[] {
  function createGroup<T extends string>(
    title: string,
    values: readonly T[],
    apply: (value: T) => void
  ): Group {
    return { title, options: values.map(value => ({ label: value, apply: () => apply(value) })) }
  }

  return [
    {
      title: "Position",
      options: POSITIONS.map(position => ({
        label: position.name,
        apply: () => controls.setPosition(position),
      })),
    },
    createGroup("Permission (applies to the next fix)", PERMISSIONS, permission => {
      controls.setPermission(permission === "approximate" ? "granted" : permission)
      controls.setApproximateOnly(permission === "approximate")
    }),
    createGroup("Location (applies to the next fix)", LOCATION_MODES, controls.setLocationMode),
    createGroup("Name suggestion", GEOCODER_MODES, controls.setGeocoderMode),
    createGroup("Storage (reads apply after a restart)", STORAGE_MODES, controls.setStorageMode),
  ]
}

export function ControlPanel({ controls }: { controls: DevControls }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const [selectedIndexes, setSelectedIndexes] = useState<Record<string, number>>({})

  function runAndClose(action: () => unknown): void {
    action()
    setIsOpen(false)
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center"
      style={{ paddingTop: initialWindowMetrics?.insets.top }}
    >
      <Pressable
        role="button"
        aria-expanded={isOpen}
        hitSlop={12}
        className="rounded-b-control bg-foreground px-3 py-0.5"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text className="font-bold text-caption text-background">Dev controls</Text>
      </Pressable>
      {isOpen && (
        <ScrollView
          className="mx-2 mt-1 max-h-[70%] max-w-120 grow-0 rounded-card border border-border bg-card shadow-lg"
          contentContainerClassName="gap-2 p-3"
        >
          <View className="flex-row gap-1.5">
            <PanelButton
              label="Load sample data"
              onPress={() => runAndClose(controls.loadSampleData)}
            />
            <PanelButton label="Restart app" onPress={() => runAndClose(controls.restartApp)} />
          </View>
          {createGroups(controls).map(({ title, options }) => (
            <Section key={title} title={title}>
              <View className="flex-row flex-wrap gap-1.5">
                {options.map(({ label, apply }, index) => (
                  <PanelButton
                    key={label}
                    label={label}
                    isSelected={index === (selectedIndexes[title] ?? 0)}
                    onPress={() => {
                      apply()
                      setSelectedIndexes({ ...selectedIndexes, [title]: index })
                    }}
                  />
                ))}
              </View>
            </Section>
          ))}
        </ScrollView>
      )}
    </View>
  )
}
