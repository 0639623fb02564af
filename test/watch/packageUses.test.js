import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packageUsesIn, publicTypesIn } from './packageUses.js';

test("a view's uses of the package are lifted out with their labels, and SwiftUI's are left", () => {
    const types = publicTypesIn('public final class Session {}\npublic struct Draft {}\nenum Text {}');
    const view = `
        let session: Session  // session.commented
        @State var draft: Draft = Draft()
        Slider(value: $draft.level, in: Draft.scale).tint(other.session.color)
        Text("Rest \\(draft.rest.length)")
        try session.save(merge(a, b: [1, 2]), as: isLate ? .post : .pre)`;
    assert.deepEqual(packageUsesIn(view, types), [
        'var session: Session = value()',
        'var draft: Draft = value()',
        '_ = try await Draft().self',
        '_ = try await draft.level.self',
        '_ = try await Draft.scale.self',
        '_ = try await draft.rest.length.self',
        '_ = try await session.save(value(), as: value()).self',
    ]);
});
