import type { DocumentNode } from '@dayleaf/core';
import type ICAL from 'ical.js';
import { parsePlainText } from '../markdownBlocks';
import { addDetail, setPlace, type SourceItem } from '../sourceContent';
import { getParameter, getText, getValues } from './calendarEntries';

const HTML_MARKUP = /<br ?\/?>|<\/(?:a|b|i|u|p|li|div|span)>/i;
const HTML_ENTITIES: Record<string, string> = {
  '&nbsp;': ' ',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&amp;': '&',
};

/** Google Calendar writes a formatted description as HTML, although the property is plain text. */
function removeHtml(text: string): string {
  if (!HTML_MARKUP.test(text)) return text;
  return text
    .replace(/<a [^<>]*href="([^"<>]*)"[^<>]*>([^<]*)/gi, (_link, url: string, label: string) =>
      label === url ? url : `${label} (${url}) `,
    )
    .replace(/<br ?\/?>|<\/(?:p|li|div|h\d)>/gi, '\n')
    .replace(/<\/?[a-z][a-z\d-]*(?:\s[^<>]*)?>/gi, '')
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity);
}

export function readDescription(component: ICAL.Component): DocumentNode[] {
  const descriptionName = getText(component, 'description') ? 'description' : 'x-alt-desc';
  return [descriptionName, 'comment']
    .flatMap((propertyName) => component.getAllProperties(propertyName).flatMap(getValues))
    .flatMap((text) => parsePlainText(removeHtml(text)));
}

function applyPlace(item: SourceItem, component: ICAL.Component): void {
  const coordinates =
    getText(component, 'geo') ||
    getText(component, 'x-apple-structured-location').replace(/^geo:/i, '');
  const [lat = NaN, lng = NaN] = coordinates.split(',').map((coordinate) => parseFloat(coordinate));
  setPlace(item, { lat, lng, label: getText(component, 'location') });
}

function describePerson(property: ICAL.Property): string {
  const address = getValues(property)
    .join()
    .replace(/^mailto:/i, '');
  const name = getParameter(property, 'cn');
  return name && name !== address ? `${name} (${address})` : address;
}

function describeAttachment(property: ICAL.Property): string {
  const name = getParameter(property, 'filename') || getParameter(property, 'x-filename');
  const isEmbedded = property.type === 'binary' || getParameter(property, 'encoding') !== '';
  return isEmbedded ? name || 'an embedded file' : `${name} ${getValues(property).join()}`;
}

export function addEntryDetails(item: SourceItem, component: ICAL.Component): void {
  applyPlace(item, component);
  addDetail(item, 'Link', getText(component, 'url'));
  addDetail(
    item,
    'Call',
    getText(component, 'conference') || getText(component, 'x-google-conference'),
  );
  addDetail(item, 'Contact', getText(component, 'contact'));
  addDetail(item, 'Resources', getText(component, 'resources'));
  addDetail(
    item,
    'Organizer',
    component.getAllProperties('organizer').map(describePerson).join(', '),
    'people',
  );
  addDetail(
    item,
    'Guests',
    component.getAllProperties('attendee').map(describePerson).join(', '),
    'people',
  );
  for (const attachment of component.getAllProperties('attach'))
    addDetail(item, 'Attachment', describeAttachment(attachment), 'attachment');
}
