#pragma once

#include <algorithm>
#include <atomic>
#include <cstdint>
#include <span>
#include <vector>

namespace belter {

/** A wait-free queue for one producer and one consumer. Only the constructor allocates. */
template <typename Item, size_t CAPACITY>
class RingBuffer {
 public:
  size_t getSize() const { return writePosition_ - readPosition_; }

  /** Producer only. Returns the number of items that fit. */
  size_t writeItems(std::span<const Item> items) {
    const uint64_t position = writePosition_;
    const size_t count = std::min(items.size(), CAPACITY - getSize());
    for (size_t index = 0; index < count; index++)
      items_[(position + index) % CAPACITY] = items[index];
    writePosition_ = position + count;
    return count;
  }

  /** Consumer only. Returns the number of items read. */
  size_t readItems(std::span<Item> items) {
    uint64_t position = readPosition_;
    const size_t count = std::min<uint64_t>(items.size(), writePosition_ - position);
    for (size_t index = 0; index < count; index++)
      items[index] = items_[(position + index) % CAPACITY];
    return readPosition_.compare_exchange_strong(position, position + count) ? count : 0;
  }

  /** Either side may call it. A read that it interrupts returns no items. */
  void discardItems() { readPosition_ = writePosition_.load(); }

 private:
  static_assert(std::atomic<uint64_t>::is_always_lock_free);

  std::vector<Item> items_ = std::vector<Item>(CAPACITY);
  std::atomic<uint64_t> readPosition_ = 0;
  std::atomic<uint64_t> writePosition_ = 0;
};

}  // namespace belter
