-- name: ForgetShunned :exec
DELETE FROM shunned_items WHERE item_id IN (SELECT unnest(@item_ids::uuid[]));
