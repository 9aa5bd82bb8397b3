import { Scene, Uniform, Vector2, type WebGLRenderer } from 'three';

import type { LocalFrame } from '@/domain/geodesy/localFrame';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { isLayerDrawn } from '@/domain/layers/mapLayer';
import type { ScreenPoint, ViewSize } from '@/domain/viewport/screenGeometry';

import { createAnnotationGroups, type AnnotationGroups } from './annotationGroups';
import type { SceneAnnotation } from './annotations';
import { createBandBuffer, type BandBuffer } from './bandBuffer';
import type { SceneCamera } from './cameras/sceneCamera';
import { ViewCamera } from './cameras/ViewCamera';
import { CHANNELS, createPassMesh, type PassMesh } from './drawPasses';
import { LayerGroup } from './LayerGroup';
import { pickFeatures } from './picking/pickFeatures';
import { SCENE_STYLES, type SceneStyle, type SceneStyleName } from './sceneStyles';
import { GRID_SHADER } from './shaders/groundShaders';
import { createQuadShape } from './templateShapes';

export interface SceneContent {
  /** In drawing order, bottom first. */
  layers: readonly LayerData[];
  selection?: LayerFeature | null;
  annotations?: readonly SceneAnnotation[];
}

export interface SceneConditions {
  isTraceVisible: boolean;
  isBandVisible: boolean;
  /** At 95%. */
  positionUncertaintyM: number;
  /** The sideways error, per metre of distance, of the heading at 95%. */
  headingUncertaintyRatio: number;
  /** Null unless a receiver gives it. */
  groundElevationM: number | null;
}

/** No elevation is near this value, so the shaders draw all of them at the layer's depth offset. */
const UNKNOWN_GROUND_ELEVATION_M = -1e6;

const bufferSize = new Vector2();

/** The map's layers under one camera. It owns no GL context, so it survives the loss of one. */
export class MapScene extends Scene {
  readonly camera = new ViewCamera();
  /** Whether `draw` would give another image than it last did. */
  needsDraw = true;
  private content: SceneContent = { layers: [] };
  /** The frame in which `content` was last built; null after a change of `content`. */
  private contentFrame: LocalFrame | null = null;
  private isTraceVisible = true;
  private readonly groupsByLayerId = new Map<string, LayerGroup>();
  private readonly style: SceneStyle;
  private readonly uniforms;
  private readonly annotationGroups: AnnotationGroups;
  private readonly bandBuffer: BandBuffer;
  private readonly gridMesh: PassMesh;

  constructor(styleName: SceneStyleName) {
    super();
    this.style = SCENE_STYLES[styleName];
    this.uniforms = {
      viewSizePx: new Uniform(this.camera.viewSizePx),
      pixelScale: new Uniform(this.camera.pixelScale),
      anchorPosition: new Uniform(this.camera.anchorPosition),
      rangeM: new Uniform(this.camera.rangeM),
      pixelRatio: new Uniform(1),
      positionUncertaintyM: new Uniform(0),
      headingUncertaintyRatio: new Uniform(0),
      groundElevationM: new Uniform(UNKNOWN_GROUND_ELEVATION_M),
      detailRangeM: new Uniform(this.style.detailRangeM),
      maxFillAlpha: new Uniform(this.style.maxFillAlpha),
      haloColor: new Uniform(this.style.foregroundColor),
    };
    this.annotationGroups = createAnnotationGroups(this.style, this.uniforms);
    this.bandBuffer = createBandBuffer(this.uniforms);
    this.bandBuffer.compositeMesh.visible = false;
    this.gridMesh = createPassMesh(GRID_SHADER, this.uniforms, createQuadShape());
    this.gridMesh.visible = this.style.hasGrid;
    this.gridMesh.renderOrder = -1;
    this.add(this.gridMesh, this.bandBuffer.compositeMesh, ...this.annotationGroups.groups);
    this.matrixWorldAutoUpdate = false;
    this.visible = false;
  }

  /** Takes effect at the next `setCamera`, so several changes in one frame cause one build. */
  setContent(content: SceneContent): void {
    this.content = content;
    this.contentFrame = null;
  }

  setConditions(conditions: SceneConditions): void {
    const { uniforms } = this;
    uniforms.positionUncertaintyM.value = conditions.positionUncertaintyM;
    uniforms.headingUncertaintyRatio.value = conditions.headingUncertaintyRatio;
    this.setGroundElevation(conditions.groundElevationM);
    this.isTraceVisible = conditions.isTraceVisible;
    this.bandBuffer.compositeMesh.visible = conditions.isBandVisible;
    this.needsDraw = true;
  }

  setGroundElevation(elevationM: number | null): void {
    this.uniforms.groundElevationM.value = elevationM ?? UNKNOWN_GROUND_ELEVATION_M;
    this.needsDraw = true;
  }

  /** A null camera hides the scene: an overlay without a pose would be in the wrong place. */
  setCamera(sceneCamera: SceneCamera | null, viewSize: ViewSize): void {
    const isVisible = sceneCamera !== null;
    const hasMoved = isVisible && this.camera.moveTo(sceneCamera, viewSize);
    if (hasMoved || isVisible !== this.visible) this.needsDraw = true;
    this.visible = isVisible;
    this.uniforms.rangeM.value = this.camera.rangeM;
    const { frame } = this.camera;
    if (frame && frame !== this.contentFrame) this.buildContent(frame);
  }

  draw(renderer: WebGLRenderer): void {
    const { camera, bandBuffer } = this;
    if (this.visible) {
      renderer.getDrawingBufferSize(bufferSize);
      this.uniforms.pixelRatio.value = bufferSize.y / camera.viewSizePx.y;
      if (bandBuffer.compositeMesh.visible) bandBuffer.drawBands(renderer, this, camera);
    }
    camera.layers.set(CHANNELS.assets);
    if (this.isTraceVisible) camera.layers.enable(CHANNELS.traces);
    renderer.render(this, camera);
    this.needsDraw = false;
  }

  /** Returns every feature under a finger at `point`, the best match first. */
  pickFeatures(point: ScreenPoint): LayerFeature[] {
    if (!this.visible) return [];
    const targets = this.content.layers.flatMap(({ layer }) => {
      const group = this.groupsByLayerId.get(layer.id);
      return group?.visible && group.build ? [{ layer, build: group.build }] : [];
    });
    return pickFeatures(targets, {
      point,
      camera: this.camera,
      isFlat: this.style.isFlat,
      groundElevationM: this.uniforms.groundElevationM.value,
    });
  }

  /** Call before the renderer is destroyed. The next `draw` uploads everything again. */
  releaseGlResources(): void {
    for (const group of [...this.groupsByLayerId.values(), ...this.annotationGroups.groups]) {
      group.releaseGlResources();
    }
    this.bandBuffer.releaseGlResources();
    this.gridMesh.geometry.dispose();
    this.gridMesh.material.dispose();
    this.needsDraw = true;
  }

  private buildContent(frame: LocalFrame): void {
    const { layers, annotations = [] } = this.content;
    const layerIds = new Set(layers.map(({ layer }) => layer.id));
    for (const [layerId, group] of this.groupsByLayerId) {
      if (layerIds.has(layerId)) continue;
      group.removeFromParent().releaseGlResources();
      this.groupsByLayerId.delete(layerId);
    }
    layers.forEach((layerData, index) => this.updateLayer(layerData, index, frame));
    this.annotationGroups.setAnnotations(annotations, frame);
    this.contentFrame = frame;
    this.needsDraw = true;
  }

  private updateLayer({ layer, features }: LayerData, index: number, frame: LocalFrame): void {
    const { selection } = this.content;
    const group =
      this.groupsByLayerId.get(layer.id) ?? new LayerGroup(this.style.layerPasses, this.uniforms);
    this.groupsByLayerId.set(layer.id, group);
    this.add(group);
    group.name = layer.name;
    group.visible = isLayerDrawn(layer);
    // As on the basemap, markers lie above every line, whose halo would otherwise hide them.
    const markerOffset = layer.geometryType === 'point' ? this.content.layers.length : 0;
    group.renderOrder = this.style.isFlat ? index + markerOffset : 0;
    group.uniforms.opacity.value = layer.opacity;
    group.uniforms.depthOffsetM.value = layer.depthOffsetM;
    group.uniforms.recordAccuracyM.value = layer.recordAccuracyM;
    group.uniforms.selectedFeatureIndex.value =
      selection?.layer.id === layer.id
        ? features.findIndex(({ objectId }) => objectId === selection.feature.objectId)
        : -1;
    group.setFeatures(features, layer, frame);
    group.updateTranslucentPass();
  }
}
