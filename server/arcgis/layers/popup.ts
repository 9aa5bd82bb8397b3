import { z } from 'zod';

import type { Popup } from '@/contract/layers';

import { ignoreInvalid, keepValidEntries, optionalBoolean, optionalText } from '../replySchemas';
import type { FieldFinder } from './fields';

const PLACEHOLDER = /\{([^{}]+)\}/g;
/** The largest precision that `Intl.NumberFormat` accepts on every engine. */
const MAX_DECIMAL_PLACES = 20;

const fieldInfoSchema = z.object({
  fieldName: z.string(),
  label: optionalText,
  visible: optionalBoolean,
  format: ignoreInvalid(
    z.object({
      places: ignoreInvalid(z.number().int().min(0).max(MAX_DECIMAL_PLACES)),
      digitSeparator: optionalBoolean,
      dateFormat: optionalText,
    }),
  ),
});
type FieldInfo = z.infer<typeof fieldInfoSchema>;

const popupInfoSchema = z.object({
  title: optionalText,
  fieldInfos: keepValidEntries(fieldInfoSchema),
  popupElements: keepValidEntries(
    z.object({ type: z.literal('fields'), fieldInfos: keepValidEntries(fieldInfoSchema) }),
  ),
});
type PopupInfo = z.infer<typeof popupInfoSchema>;

/** Returns null when a placeholder is not a field, such as an Arcade expression or a relationship. */
function normalizeTitle(title: string, findField: FieldFinder): string | null {
  const names = Array.from(title.matchAll(PLACEHOLDER), ([, name]) => name);
  if (names.some((name) => findField(name) === undefined)) return null;
  return title.replace(PLACEHOLDER, (_placeholder, name) => `{${findField(name)?.name}}`);
}

/** Map Viewer keeps the author's field order in `popupElements`; older tools in `fieldInfos`. */
function listVisibleFieldInfos({ fieldInfos, popupElements }: PopupInfo): FieldInfo[] {
  const elementInfos = popupElements.flatMap((element) => element.fieldInfos);
  if (elementInfos.length === 0) return fieldInfos.filter((info) => info.visible);
  const layerInfosByName = new Map(fieldInfos.map((info) => [info.fieldName, info]));
  return elementInfos
    .filter((info) => info.visible !== false)
    .map((info) => {
      const layerInfo = layerInfosByName.get(info.fieldName);
      return {
        ...info,
        label: info.label ?? layerInfo?.label,
        format: info.format ?? layerInfo?.format,
      };
    });
}

export function normalizePopup(json: unknown, findField: FieldFinder): Popup | null {
  const popupInfo = popupInfoSchema.safeParse(json).data;
  if (popupInfo === undefined) return null;

  const popupFields = new Map<string, Popup['fields'][number]>();
  for (const { fieldName, label, format } of listVisibleFieldInfos(popupInfo)) {
    const field = findField(fieldName);
    if (field === undefined) continue;
    popupFields.set(field.name, {
      name: field.name,
      label: label ?? field.alias,
      decimalPlaces: format?.places ?? null,
      hasDigitSeparator: format?.digitSeparator ?? false,
      isTimeVisible: format?.dateFormat?.includes('Time') ?? true,
    });
  }
  return {
    titleTemplate:
      popupInfo.title === undefined ? null : normalizeTitle(popupInfo.title, findField),
    fields: [...popupFields.values()],
  };
}
