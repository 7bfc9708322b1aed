import { zipSync } from "fflate";

import {
  createCaloriesOnlyItem,
  createFoodEntryStore,
  createOwnFoodStore,
  formatItemAmount,
  getShownNutrients,
} from "@/entities/food";
import { createWeighInStore } from "@/entities/weight";
import { listAllItems } from "@/shared/storage";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { formatFoodCsv } from "../formatCsv";
import { createLastImportStore } from "../lastImportStore";
import { listUnusedParts } from "../listGuesses";
import { planImport } from "../planImport";
import { readImportFile } from "../readImportFile";
import { saveImport, undoImport } from "../saveImport";
import { runSteps } from "../steps";

const DIARY = "date,meal,food,amount,kcal\n2026-03-04,lunch,Egg,50 g,78\n2026-04-05,lunch,Toast,1 slice,80";
const FIRST_IMPORT = { id: "first", createdAt: 1, fileName: "export" };
const SECOND_IMPORT = { id: "second", createdAt: 2, fileName: "export" };

function createStores() {
  return openStores(createTestAccount().services);
}

function createArchive(textsByName) {
  return zipSync(
    Object.fromEntries(Object.entries(textsByName).map(([name, text]) => [name, new Uint8Array(Buffer.from(text))])),
  );
}

function readFile(contents, overrides = {}) {
  const bytes = Buffer.from(contents);
  const file = {
    byteCount: bytes.length,
    readBytes: async (offset, count) => bytes.subarray(offset, offset + count),
    ...overrides,
  };
  return readImportFile(file, async () => undefined);
}

async function planFile(stores, contents) {
  return runSteps(planImport(await readFile(contents), { defaultUnit: "kg", currentDate: "2027-01-07" }, stores));
}

async function startImport(stores, contents, identity = FIRST_IMPORT) {
  const result = { weighIns: [], entries: [], skippedRows: [] };
  return saveImport(stores, identity, await planFile(stores, contents), result);
}

async function importFile(stores, contents, identity) {
  runSteps(await startImport(stores, contents, identity));
}

/** Stops the import after its first month of food. */
async function interruptImport(stores, contents) {
  const steps = await startImport(stores, contents);
  while (listItems(stores).length === 0) steps.next();
}

function undoLastImport(stores) {
  runSteps(undoImport(stores, stores.getStore(createLastImportStore).getState().value));
}

function listItems(stores, createStore = createFoodEntryStore) {
  return listAllItems(stores.getStore(createStore).getState());
}

function logEntries(stores, ...entries) {
  const baseEntry = { ...createCaloriesOnlyItem("Quick add", 300), date: "2026-03-04", slot: "dinner" };
  stores
    .getStore(createFoodEntryStore)
    .getState()
    .saveItems(entries.map((entry, index) => ({ ...baseEntry, id: `own${index}`, createdAt: index, ...entry })));
}

describe("an archive", () => {
  const archive = createArchive({
    "export/food-logs.csv": DIARY,
    "export/weights.csv": "Date,Weight\n2026-03-04,70.2",
    "export/exercise-logs.csv": "Date,Name,Calories\n2026-03-06,Running,400",
    "__MACOSX/export/._weights.csv": "\0\0",
    "export/photo.jpg": "\0\0",
  });

  test("gives its weights and food, but not its exercise", async () => {
    expect(await planFile(createStores(), archive)).toMatchObject({
      weighIns: [{ weightKg: 70.2 }],
      entries: [{ name: "Egg" }, { name: "Toast" }],
    });
  });

  test("names the files that are not imported", async () => {
    expect(listUnusedParts(await readFile(archive), await planFile(createStores(), archive)).files).toEqual([
      "exercise-logs.csv",
    ]);
  });

  test("is refused when truncated", async () => {
    await expect(readFile(archive.subarray(0, 200))).rejects.toThrow(/damaged/);
  });
});

test.each([
  ["food_info.csv", "create_time,name,calorie,carbohydrate\n2026-03-06,Pie,400,30"],
  ["food_goal.csv", "set_time,calorie,carbohydrate\n2026-03-06,2000,50"],
  ["Profile.csv", "member_since,height,weight\n2019-05-06,170,66"],
  ["USER.csv", "userId,height,weight\n1598765432,170,66"],
  ["Übungen.csv", "Name\nLaufen"],
  ["README.txt", "h\0i\0"],
  ["signal.csv", `date,signal\n2026-03-06,${"1 ".repeat(60_000)}`],
])("an archive's %s is named as not imported", async (fileName, text) => {
  const archive = createArchive({ [fileName]: text, "diary.csv": DIARY });
  expect(listUnusedParts(await readFile(archive), await planFile(createStores(), archive)).files).toEqual([fileName]);
});

test("an archive that unpacks to over 50 MB is refused", async () => {
  const archive = Buffer.from(createArchive({ "large.csv": DIARY }));
  const sizeFieldOffset = archive.indexOf("PK\x01\x02") + 24;
  archive.writeUInt32LE(50_000_001, sizeFieldOffset);
  await expect(readFile(archive)).rejects.toThrow(/over 50 MB/);
});

test("a file over 50 MB is refused after reading only its signature", async () => {
  const readBytes = jest.fn(async () => Buffer.from("date"));
  await expect(readFile("", { byteCount: 50_000_001, readBytes })).rejects.toThrow(/over 50 MB/);
  expect(readBytes.mock.calls).toEqual([[0, 4]]);
});

test("an Excel workbook is refused with the remedy", async () => {
  await expect(readFile(createArchive({ "xl/workbook.xml": "<x/>" }))).rejects.toThrow(/send a copy as CSV/);
});

test("a Windows-1252 file gives its readings", async () => {
  const bytes = Buffer.from("date,note,weight\n2026-03-04,café,70.2", "latin1");
  expect((await planFile(createStores(), bytes)).weighIns).toMatchObject([{ weightKg: 70.2 }]);
});

test("a spreadsheet with calories asks about an unknown column of weights", async () => {
  await expect(planFile(createStores(), "date,calories,bw\n2026-03-04,2000,70.2")).rejects.toMatchObject({
    choices: [{ label: "bw" }, { label: "None of these" }],
  });
});

test.each(["Cholesterol", "Potassium", "Vitamin C", "Calcium", "Iron"])(
  "a nutrition summary is read without a weight question about its %s column",
  async columnName => {
    const plan = await planFile(createStores(), `Date,Meal,Calories,${columnName}\n2026-03-04,Lunch,600,120`);
    expect(plan).toMatchObject({ weighIns: [], entries: [{ date: "2026-03-04" }] });
  },
);

test("importing twice adds nothing", async () => {
  const stores = createStores();
  await importFile(stores, DIARY);
  await importFile(stores, DIARY, SECOND_IMPORT);
  expect(listItems(stores)).toHaveLength(2);
});

test("a day that already has food keeps it", async () => {
  const stores = createStores();
  logEntries(stores, {});
  await importFile(stores, DIARY);
  expect(listItems(stores).map(({ name }) => name)).toEqual(["Quick add", "Toast"]);
});

test("importing again completes an interrupted import", async () => {
  const stores = createStores();
  await interruptImport(stores, DIARY);
  await importFile(stores, DIARY, SECOND_IMPORT);
  expect(listItems(stores).map(({ name }) => name)).toEqual(["Egg", "Toast"]);
});

test("each imported food becomes one own food, with its latest values", async () => {
  const stores = createStores();
  await importFile(stores, "date,food,amount,kcal\n2026-03-05,Stew,100 g,120\n2026-03-04,stew,100 g,90");
  expect(listItems(stores, createOwnFoodStore)).toMatchObject([{ name: "Stew", per100g: { kcal: 120 } }]);
});

describe("undo", () => {
  const archive = createArchive({ "food.csv": DIARY, "weight.csv": "date,weight\n2026-03-04,70" });
  const listImportableItems = stores =>
    [createFoodEntryStore, createOwnFoodStore, createWeighInStore].flatMap(createStore =>
      listItems(stores, createStore),
    );

  test("removes what the import added, and keeps food logged since", async () => {
    const stores = createStores();
    await importFile(stores, archive);
    logEntries(stores, {});
    undoLastImport(stores);
    expect(listImportableItems(stores)).toMatchObject([{ name: "Quick add" }]);
  });

  test("removes both parts of an import that was interrupted and completed", async () => {
    const stores = createStores();
    await interruptImport(stores, archive);
    await importFile(stores, archive, SECOND_IMPORT);
    undoLastImport(stores);
    expect(listImportableItems(stores)).toEqual([]);
  });

  test.each([
    ["a finished import with the same file name", importFile, "export", ["Egg", "Toast"]],
    ["an interrupted import of another file", interruptImport, "other", ["Egg"]],
  ])("keeps %s", async (_name, runFirstImport, fileName, expectedNames) => {
    const stores = createStores();
    await runFirstImport(stores, DIARY);
    await importFile(stores, "date,food,kcal\n2026-05-06,Soup,90", { ...SECOND_IMPORT, fileName });
    undoLastImport(stores);
    expect(listItems(stores).map(({ name }) => name)).toEqual(expectedNames);
  });
});

test.each(["kcal", "kJ"])("the food export shows the same log in a new account, in %s", async energyUnit => {
  const [oldStores, newStores] = [createStores(), createStores()];
  const per100g = { kcal: 123.4, proteinG: 2.7, carbsG: 25.6, fatG: 1, fiberG: 1.6, sugarG: 0, sodiumMg: 480 };
  const millilitre = { label: "ml", grams: 1 };
  const serving = { label: "serving", grams: 100 };
  logEntries(
    oldStores,
    {
      name: '=Rice, "brown" ½',
      detail: "Cooked",
      per100g,
      grams: 390,
      serving: { label: "cup", grams: 195 },
      note: "two\nlines",
    },
    { name: "Oat drink", slot: "breakfast", per100g, grams: 250, portions: [millilitre], barcode: "0041196133066" },
    { name: "Honey", per100g, grams: 21.3, serving: { label: "ml", grams: 1.42 } },
    { name: "Total", per100g, grams: 200, portions: [serving], serving, isWeightUnknown: true },
    { date: "2027-01-10" },
  );
  const describeLog = stores =>
    listItems(stores).map(entry => [
      entry.date,
      entry.slot,
      entry.name,
      entry.detail,
      entry.note,
      entry.barcode,
      formatItemAmount(entry, "g"),
      getShownNutrients(entry, energyUnit),
    ]);

  await importFile(newStores, runSteps(formatFoodCsv(oldStores.getStore(createFoodEntryStore).getState(), energyUnit)));

  expect(describeLog(newStores)).toEqual(describeLog(oldStores));
});
