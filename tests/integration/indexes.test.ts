import * as queries from "@/adapters/firebase/queries";
import type { FleetContext } from "@/adapters/firebase/references";
import { indexes } from "@/firestore.indexes.json";

// The emulator runs any query without an index, so this file records each query's constraints and
// derives the index that production Firestore uses for them.
jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  collection: (_: unknown, ...segments: string[]) => segments.at(-1),
  query: (collectionId: string, ...constraints: object[]) => ({ collectionId, constraints }),
  where: (field: string, operator: string) => ({ field, operator }),
  orderBy: (field: string, direction: string) => ({ field, operator: direction }),
  documentId: () => "__name__",
}));

interface RecordedQuery {
  collectionId: string;
  constraints: { field?: string; operator?: string }[];
}

const context = { user: { id: "driver", fleetId: "fleet" } } as FleetContext;

const range = { firstId: "a", lastId: "z" };

const ADAPTER_QUERIES: Record<keyof typeof queries, object[]> = {
  buildAlarmPageQuery: [queries.buildAlarmPageQuery(context, null, 1)],
  buildAlarmsQuery: [
    queries.buildAlarmsQuery(context, { driverId: "driver" }, 1),
    queries.buildAlarmsQuery(context, { vehicleId: "tractor" }, 1),
    queries.buildAlarmsQuery(context, { status: "active" }, 1),
    queries.buildAlarmsQuery(context, { status: "unresolved" }, 1),
    queries.buildAlarmsQuery(context, { status: "cleared" }, 1),
  ],
  buildBindingRangeQuery: [queries.buildBindingRangeQuery(context, range)],
  buildBindingsQuery: [queries.buildBindingsQuery(context, ["tractor"])],
  buildChangedVehiclesQuery: [queries.buildChangedVehiclesQuery(context, 0)],
  buildOpenCouplingsQuery: [queries.buildOpenCouplingsQuery(context)],
  buildOwnActiveAlarmsQuery: [queries.buildOwnActiveAlarmsQuery(context)],
  buildRotationsQuery: [queries.buildRotationsQuery(context, "tractor", 1)],
  buildUsersQuery: [queries.buildUsersQuery(context)],
  buildVehicleRangeQuery: [queries.buildVehicleRangeQuery(context, range)],
};

/** The query of getActiveAlarms in functions/src/fleet/releaseCoupling.ts. */
const FUNCTIONS_QUERY: RecordedQuery = {
  collectionId: "alarms",
  constraints: [
    { field: "driverId", operator: "==" },
    { field: "vehicleId", operator: "in" },
    { field: "clearedAt", operator: "==" },
    { field: "endedAt", operator: "==" },
  ],
};

/** An index lists equality fields, then sort fields, then inequality fields in the sort direction. */
function deriveIndex({ collectionId, constraints }: RecordedQuery) {
  const listFields = (operators: string[], order: string) =>
    constraints
      .filter(({ field, operator = "" }) => field !== "__name__" && operators.includes(operator))
      .map(({ field = "" }) => ({ fieldPath: field, order }));
  const equalityFields = listFields(["==", "in"], "ASCENDING");
  equalityFields.sort((left, right) => left.fieldPath.localeCompare(right.fieldPath));
  const sortFields = [...listFields(["asc"], "ASCENDING"), ...listFields(["desc"], "DESCENDING")];
  const sortOrder = sortFields.at(-1)?.order ?? "ASCENDING";
  const inequalityFields = listFields(["!=", "<", "<=", ">", ">="], sortOrder);
  const fields = [...equalityFields, ...sortFields, ...inequalityFields];
  return { collectionGroup: collectionId, queryScope: "COLLECTION", fields };
}

it("has a case for every query builder", () => {
  expect(Object.keys(ADAPTER_QUERIES).sort()).toEqual(Object.keys(queries).sort());
});

it("declares exactly one composite index for each query on several fields", () => {
  const adapterQueries = Object.values(ADAPTER_QUERIES).flat() as RecordedQuery[];
  const expectedIndexes = [...adapterQueries, FUNCTIONS_QUERY]
    .map(deriveIndex)
    .filter(({ fields }) => new Set(fields.map(({ fieldPath }) => fieldPath)).size > 1);
  expect(new Set(indexes)).toEqual(new Set(expectedIndexes));
});
