import { createContext, use, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { TabHeader } from './Header';
import { Screen } from './Screen';
import { Tabs } from './Tabs';

export interface Section<Name extends string> {
  value: Name;
  label: string;
  /** Renders a `SectionHeader` first, then the section's content. */
  Component: ComponentType;
}

interface SectionedScreenProps<Name extends string> {
  title: string;
  sections: [Section<Name>, ...Section<Name>[]];
  selectedName: Name | undefined;
  onSelect(name: Name): void;
}

const HeaderContext = createContext<{ title: string; tabs: ReactNode }>({ title: '', tabs: null });

/** A tab's screen whose content is one of several peer sections, as Plan and Notebook are. */
export function SectionedScreen<Name extends string>({
  title,
  sections,
  selectedName,
  onSelect,
}: SectionedScreenProps<Name>): ReactElement {
  const { value, Component } =
    sections.find((section) => section.value === selectedName) ?? sections[0];
  return (
    <Screen isTab>
      <HeaderContext
        value={{
          title,
          tabs: <Tabs options={sections} selectedValue={value} onSelect={onSelect} />,
        }}
      >
        <Component />
      </HeaderContext>
    </Screen>
  );
}

/** The screen's title and tabs, with the `label` and `actions` of the section that renders it. */
export function SectionHeader({
  label,
  actions,
}: {
  label: string;
  actions?: ReactNode;
}): ReactElement {
  const { title, tabs } = use(HeaderContext);
  return (
    <>
      <TabHeader title={title} label={label} actions={actions} />
      {tabs}
    </>
  );
}
