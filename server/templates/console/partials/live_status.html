<span id="live-status" class="badge badge-neutral live-status" role="status">Connecting</span>
