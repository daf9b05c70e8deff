/* The theme's colour and font are inherited from the map's container. */
.maplibregl-map .maplibregl-ctrl-bottom-left .maplibregl-ctrl-scale {
  margin: 0 0 10px 16px;
  border-width: 0 0 2px;
  border-color: currentColor;
  padding: 0;
  background: none;
  color: inherit;
  font-size: 11px;
}
