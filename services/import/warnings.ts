const WARNING_MESSAGES = {
  skippedEntry: "Skipped, because Dayleaf couldn't tell what it is.",
  unknownColumn: "This column isn't part of the format, so it was left out.",
  misalignedRow: 'Its cells did not line up with the header. Check that it was read as you meant.',
  damagedCharacters: 'Some characters were already unreadable in the file, and show as \ufffd.',
  missingTitle: 'It had no title, so it was given one.',
  longTitle: 'The title was shortened to 200 characters. The whole title is in the notes.',
  longName: 'The name was shortened to 200 characters. A memo in the project has the whole name.',
  longBody:
    'The notes were too large for one item. They are plain text, and continue in linked memos.',
  excessTags: 'An item holds 100 tags of up to 100 characters. The others are in the notes.',
  subtask: 'The subtask became an item of its own, linked to its parent.',
  missingParent: "The subtask's parent isn't in the file, so it stands alone.",
  completedByColumn: "Marked as done, because it was in the board's done column.",
  archivedList: 'The archived list has no column. Its cards were imported as archived.',
  cancelledEvent: 'It was cancelled, so it was imported as archived.',
  unreadableValue: "A detail couldn't be read. It is in the notes as it was written.",
  unreadableDate: "A date couldn't be read. It is in the notes as it was written.",
  ambiguousDate: 'A date could be day-first or month-first. It is in the notes as it was written.',
  unknownTimeZone: "Its time zone is unknown, so this phone's time zone was used.",
  secondDate: 'An item has one date. Its start, end, length or deadline is in the notes.',
  extraAlarms: 'An item has one alarm. The earliest is set, and the others are in the notes.',
  routineAlarm: 'A routine rings only at its own time. The original alarm is in the notes.',
  unsupportedRecurrence:
    "Dayleaf can't repeat this way. It appears once, with its rule in the notes.",
  endedRecurrence: 'It no longer repeats. It appears once, with its rule in the notes.',
  simplifiedRecurrence:
    'It became a routine with a simpler schedule, without an end or exceptions. The full rule is in the notes.',
  changedOccurrence: 'This changed occurrence of a series became an item of its own.',
  placeWithoutCoordinates:
    'Its location has no coordinates, so it is in the notes and not on the map.',
  attachment: "Attached files aren't copied. Their names and links are in the notes.",
  people: "Items aren't shared with people. Their names are in the notes.",
};

export type WarningKind = keyof typeof WARNING_MESSAGES;

export interface ImportWarning {
  kind: WarningKind;
  /** The title of the item, or the name of the row or column, that `message` is about. */
  subject: string;
  message: string;
}

export function createWarning(kind: WarningKind, subject: string): ImportWarning {
  return { kind, subject, message: WARNING_MESSAGES[kind] };
}
