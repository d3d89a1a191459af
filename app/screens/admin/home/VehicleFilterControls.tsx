import type { ReactNode } from "react";
import { ListControls } from "@/app/screens/admin/shared/ListControls";
import { SearchField } from "@/components/Form/SearchField";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import type { FleetUnit } from "@/services/fleet/FleetCache";
import type { TypeFilter } from "@/services/oversight/groupUnitsByType";

export interface VehicleFilter {
  query: string;
  type: TypeFilter;
  isIncompleteOnly: boolean;
}

interface VehicleFilterControlsProps {
  filter: VehicleFilter;
  matches: Record<TypeFilter, readonly FleetUnit[]>;
  onChange: (filter: VehicleFilter) => void;
}

export function VehicleFilterControls({
  filter,
  matches,
  onChange,
}: VehicleFilterControlsProps): ReactNode {
  return (
    <ListControls>
      <SearchField
        placeholder="Search unit number"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <SegmentedControl<TypeFilter>
        accessibilityLabel="Vehicle type"
        options={[
          { value: "all", label: `All ${matches.all.length}` },
          { value: "tractor", label: `Tractors ${matches.tractor.length}` },
          { value: "trailer", label: `Trailers ${matches.trailer.length}` },
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </ListControls>
  );
}
