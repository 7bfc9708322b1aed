export const csv = {
  exportWeighIns: "Export weigh-ins",
  exportFoodLog: "Export food log",
  nothingToExport: "There’s nothing to export yet.",
  exportFailed: "The export didn’t work. Check that your phone has free space, then try again.",
  importTitle: "Import weigh-ins",
  introduction: {
    title: "Bring your history",
    message:
      "Choose a CSV file from your scale, another app or a spreadsheet. It needs a date and a weight column. You’ll see a preview before anything is saved.",
  },
  chooseFile: "Choose a file",
  chooseAnotherFile: "Choose another file",
  questionTitle: "One question",
  refusedTitle: "We can’t import that file",
  errors: {
    tooLarge: "The file is over 5 MB. Export only your weight history, or split the file.",
    notText:
      "This is a spreadsheet, an archive or another file that isn’t plain text. Unzip it or save it as CSV (UTF-8) first.",
    empty: "The file is empty.",
    missingColumns:
      "No row of this file names both a date column and a weight column. Add a header row such as “date, weight, unit”.",
    severalWeightColumns: "The file has several weight columns: {{headers}}. Keep only the one that is yours.",
    unsupportedUnit:
      "The weights in “{{header}}” aren’t in kilograms or pounds. Export the file in one of those units.",
    ambiguousDateOrder:
      "The date “{{dateText}}” on line {{lineNumber}} is ambiguous: the order of day and month isn’t clear. Which date is it?",
    mixedDateOrders: "Some dates put the day first and others the month. Use one date order in the whole file.",
    severalPeople: "The file has readings for several people: {{names}}. Which are yours?",
  },
  preview: {
    newCount_one: "new weigh-in",
    newCount_other: "new weigh-ins",
    first: "First · {{date}}",
    last: "Last · {{date}}",
    statedUnit: "The file gives its weights in {{units}}.",
    assumedUnit: "The file doesn’t name its unit. Which is it?",
    import_one: "Import {{formattedCount}} weigh-in",
    import_other: "Import {{formattedCount}} weigh-ins",
    nothingNew: "This file has nothing new to import.",
  },
  summary: "{{importedCount}} imported, {{skippedCount}} skipped",
  undoImport: "Undo import",
  importUndone: "Import undone",
  skipped: {
    title: "Skipped rows",
    lines_one: "Line {{lineNumbers}}",
    lines_other: "Lines {{lineNumbers}}",
    reasons: {
      invalidDate: "Not a valid date",
      futureDate: "Date in the future",
      missingWeight: "No weight",
      invalidWeight: "Weight isn’t a number",
      splitWeight: "A comma splits the weight in two",
      unknownUnit: "Unit isn’t kg or lb",
      weightOutOfRange: "Outside 20–400 kg (44–882 lb)",
      laterReading: "Not the day’s earliest reading",
      otherMeasurement: "Not a weight measurement",
      otherPerson: "Someone else’s reading",
      deletedReading: "Marked as deleted",
      existingDate: "You already have that date",
    },
  },
} as const;
