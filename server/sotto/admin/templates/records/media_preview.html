<figure class="{{ asset.kind }}" data-asset-id="{{ asset.id }}">
  {% if asset.kind == "audio" %}
  <audio controls preload="metadata" src="{{ asset.url }}"></audio>
  {% elif asset.kind == "video" %}
  <video controls preload="metadata" src="{{ asset.url }}" {% if asset.poster %}poster="{{ asset.poster.url }}"{% endif %}></video>
  {% else %}
  <img src="{{ asset.thumbnail_url }}" alt="Preview" width="{{ asset.width }}" height="{{ asset.height }}">
  {% endif %}
  <figcaption class="hint">
    {% if asset.kind in ("audio", "video") %}{{ asset.kind | capitalize }}{% else %}{{ asset.width }} × {{ asset.height }}{% endif %}
    · {{ asset.byte_count | filesizeformat }}
  </figcaption>
</figure>
