import {
  BufferGeometry,
  DataTexture,
  Group,
  LinearFilter,
  LinearMipmapLinearFilter,
  Uniform,
  type IUniform,
} from 'three';

import type { Feature } from '@/contract/features';
import type { LocalFrame } from '@/domain/geodesy/localFrame';

import { buildLayerBuffers, type LayerBuffers } from './buffers/buildLayerBuffers';
import { areBuildSettingsEqual, type BuildSettings } from './buffers/buildSettings';
import type { PictureAtlas } from './buffers/pictureAtlas';
import {
  CHANNELS,
  createPassMesh,
  DRAW_PASSES,
  type DrawPass,
  type PassMesh,
  type PassName,
} from './drawPasses';
import { createGeometryFactory } from './passGeometries';

export interface LayerBuild {
  features: readonly Feature[];
  settings: BuildSettings;
  frame: LocalFrame;
  buffers: LayerBuffers;
}

function createAtlasTexture({ pixels, sizePx }: PictureAtlas): DataTexture {
  const texture = new DataTexture(pixels, sizePx, sizePx);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

/** The meshes of one layer. Its materials outlive a rebuild, so no shader is compiled again. */
export class LayerGroup extends Group {
  readonly uniforms = {
    opacity: new Uniform(1),
    depthOffsetM: new Uniform(0),
    recordAccuracyM: new Uniform(0),
    selectedFeatureIndex: new Uniform(-1),
    pictureAtlas: new Uniform<DataTexture | null>(null),
  };
  build: LayerBuild | null = null;
  private readonly passMeshes: { pass: DrawPass; mesh: PassMesh }[];

  constructor(passNames: PassName[], sceneUniforms: Record<string, IUniform>) {
    super();
    this.passMeshes = passNames.map((passName, index) => {
      const pass: DrawPass = DRAW_PASSES[passName];
      const mesh = createPassMesh(pass.material, { ...sceneUniforms, ...this.uniforms });
      mesh.name = passName;
      mesh.renderOrder = index;
      mesh.layers.set(pass.channel ?? CHANNELS.assets);
      return { pass, mesh };
    });
  }

  /** Rebuilds the buffers, unless they already hold these arguments. */
  setFeatures(features: readonly Feature[], settings: BuildSettings, frame: LocalFrame): void {
    const { build } = this;
    const isSameData = build?.features === features && build.frame === frame;
    if (isSameData && areBuildSettingsEqual(build.settings, settings)) return;

    const buffers = buildLayerBuffers(features, settings, frame);
    const createGeometry = createGeometryFactory(buffers);
    this.releaseBuffers();
    this.clear();
    this.build = { features, settings, frame, buffers };
    this.uniforms.pictureAtlas.value = buffers.atlas && createAtlasTexture(buffers.atlas);
    for (const { pass, mesh } of this.passMeshes) {
      const geometry = createGeometry(pass.geometry);
      mesh.geometry = geometry ?? new BufferGeometry();
      if (geometry) this.add(mesh);
    }
  }

  /** Saves a draw call for opaque lines. Call after a change of the features or the opacity. */
  updateTranslucentPass(): void {
    const mesh = this.getObjectByName('translucentTube' satisfies PassName);
    if (mesh) mesh.visible = this.uniforms.opacity.value < 1 || !this.build?.buffers.lines.isOpaque;
  }

  /** The group stays usable: the next renderer that draws it uploads it again. */
  releaseGlResources(): void {
    this.releaseBuffers();
    for (const { mesh } of this.passMeshes) mesh.material.dispose();
  }

  private releaseBuffers(): void {
    this.uniforms.pictureAtlas.value?.dispose();
    for (const { mesh } of this.passMeshes) mesh.geometry.dispose();
  }
}
