import type { Coordinates } from '@table-tennis/contract';
import { getCenter } from 'geolib';
import * as v from 'valibot';
import { normalizeKey, type SourceRecord } from './sourceRecord';

const TagsSchema = v.nullish(v.record(v.string(), v.unknown()), {});
const IdSchema = v.nullish(v.union([v.string(), v.number()]));
const CoordinateSchema = v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]);
const GeoJsonPositionSchema = v.tuple([CoordinateSchema, CoordinateSchema]);
const OverpassPointSchema = v.object({ lat: CoordinateSchema, lon: CoordinateSchema });

const FeatureSchema = v.object({
  id: IdSchema,
  geometry: v.nullish(v.object({ coordinates: v.array(v.unknown()) })),
  properties: TagsSchema,
});

const ElementSchema = v.object({
  type: v.string(),
  id: IdSchema,
  tags: TagsSchema,
  ...v.partial(OverpassPointSchema).entries,
  center: v.optional(OverpassPointSchema),
  bounds: v.optional(v.object({ minlat: v.number(), minlon: v.number(), maxlat: v.number(), maxlon: v.number() })),
  nodes: v.optional(v.array(v.number()), []),
});
type Element = v.InferOutput<typeof ElementSchema>;

const FeatureCollectionSchema = v.object({ features: v.array(v.unknown()) });
const OverpassResponseSchema = v.object({ elements: v.array(v.unknown()), remark: v.optional(v.string()) });

export function readJsonRecords(text: string): SourceRecord[] {
  const document: unknown = JSON.parse(text);
  if (v.is(FeatureCollectionSchema, document)) return document.features.map(readFeature);
  if (!v.is(OverpassResponseSchema, document))
    throw new Error('A JSON file must have a "features" array (GeoJSON) or an "elements" array (Overpass)');
  // Overpass reports a timeout in this field, beside a partial result.
  if (document.remark?.includes('error')) throw new Error(`The Overpass result is incomplete: ${document.remark}`);
  return readElements(document.elements);
}

function readFeature(feature: unknown, index: number): SourceRecord {
  const label = `feature ${index + 1}`;
  const result = v.safeParse(FeatureSchema, feature);
  if (!result.success) return createInvalidRecord(label, result.issues[0]);

  const { id, geometry, properties } = result.output;
  // Some exporters nest the OpenStreetMap tags in `properties.tags`.
  const nestedTags = v.parse(v.fallback(TagsSchema, {}), properties.tags);
  return createRecord(label, { id, ...properties, ...nestedTags }, listVertices(geometry?.coordinates));
}

function listVertices(coordinates: unknown): Coordinates[] {
  const position = v.safeParse(GeoJsonPositionSchema, coordinates);
  if (position.success) return [{ longitude: position.output[0], latitude: position.output[1] }];
  return Array.isArray(coordinates) ? coordinates.flatMap(listVertices) : [];
}

function readElements(elements: unknown[]): SourceRecord[] {
  const results = elements.map((element) => v.safeParse(ElementSchema, element));
  const validElements = results.flatMap((result) => (result.success ? [result.output] : []));
  const nodeById = new Map(validElements.filter(({ type }) => type === 'node').map((node) => [Number(node.id), node]));
  const vertexIds = new Set(validElements.flatMap(({ nodes }) => nodes));

  function listElementVertices(element: Element | undefined): Coordinates[] {
    if (element === undefined) return [];
    const { lat, lon } = element.center ?? element;
    if (lat !== undefined && lon !== undefined) return [{ latitude: lat, longitude: lon }];
    if (element.bounds === undefined) return element.nodes.flatMap((id) => listElementVertices(nodeById.get(id)));
    return [
      { latitude: element.bounds.minlat, longitude: element.bounds.minlon },
      { latitude: element.bounds.maxlat, longitude: element.bounds.maxlon },
    ];
  }

  return results.flatMap((result, index) => {
    const label = `element ${index + 1}`;
    if (!result.success) return createInvalidRecord(label, result.issues[0]);

    const { type, id, tags } = result.output;
    if (Object.keys(tags).length > 0)
      return createRecord(label, { ...tags, type, id }, listElementVertices(result.output));
    const isVertexOfWay = type === 'node' && vertexIds.has(Number(id));
    return isVertexOfWay ? [] : { label, fields: new Map(), validationError: 'it has no tags' };
  });
}

function createRecord(label: string, tags: Record<string, unknown>, vertices: Coordinates[]): SourceRecord {
  const fields = new Map<string, string>();
  for (const [name, value] of Object.entries({ ...tags, ...findCenter(vertices) })) {
    const isScalar = typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';
    const text = isScalar ? String(value).trim() : '';
    if (text !== '') fields.set(normalizeKey(name), text);
  }
  return { label, fields };
}

function findCenter(vertices: Coordinates[]): Coordinates | undefined {
  // Averaging would turn projected coordinates, which are in metres, into a valid but wrong position.
  const invalidVertex = vertices.find(
    ({ latitude, longitude }) => Math.abs(latitude) > 90 || Math.abs(longitude) > 180,
  );
  if (invalidVertex !== undefined) return invalidVertex;
  return vertices.length > 1 ? getCenter(vertices) || undefined : vertices[0];
}

function createInvalidRecord(label: string, issue: v.BaseIssue<unknown>): SourceRecord {
  return { label, fields: new Map(), validationError: `${v.getDotPath(issue) ?? 'value'}: ${issue.message}` };
}
